import { useLocalSearchParams } from 'expo-router';
import { EditorGate } from '../../../../src/components/records/EditorGate';
import { ProfileEditor } from '../../../../src/components/records/ProfileEditor';
import { useProfile } from '../../../../src/hooks/use-profile';

export default function ProfileFormScreen() {
  const { vaultId, focusedField } = useLocalSearchParams();
  const profile = useProfile(vaultId);
  return (
    <EditorGate
      vaultId={vaultId}
      query={profile}
      record={profile.data}
      section="profile"
      renderEditor={(record) => (
        <ProfileEditor
          vaultId={vaultId}
          profile={record}
          profileQuery={profile}
          focusedField={focusedField}
        />
      )}
    />
  );
}
