import { useRecordEditor } from '../../hooks/use-record-editor';
import { FormScreen } from '../common/FormScreen';
import { ConflictResolver } from './ConflictResolver';

/**
 * The screen around the fields of an entry, a contact or the profile. The fields come as
 * `children`, so that a change of the form's state does not re-render them.
 */
export function RecordEditor({ title, getFieldLabel, children, ...editorOptions }) {
  const editor = useRecordEditor(editorOptions);

  if (editor.conflicts) {
    return (
      <ConflictResolver
        initialConflicts={editor.conflicts}
        getFieldLabel={getFieldLabel}
        onSubmit={editor.submitResolution}
        onBack={editor.dismissConflict}
      />
    );
  }
  return (
    <FormScreen
      title={title}
      onSubmit={editor.submit}
      isSubmitting={editor.isSubmitting}
      isDraftRestored={editor.isDraftRestored}
      error={editor.error}
    >
      {children}
    </FormScreen>
  );
}
