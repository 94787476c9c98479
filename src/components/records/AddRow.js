import { useRouter } from 'expo-router';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** A card that stands where something is missing and opens the form for it. */
export function AddRow({ title, subtitle, route }) {
  const router = useRouter();
  return (
    <RowGroup>
      <ListRow
        icon="add"
        title={title}
        subtitle={subtitle}
        onPress={() => router.navigate(route)}
      />
    </RowGroup>
  );
}
