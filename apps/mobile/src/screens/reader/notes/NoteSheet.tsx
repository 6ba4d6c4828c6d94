import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { NOTE_MAX_LENGTH, type Annotation, type Note } from '@/database/schema/annotations';
import { useIntl } from '@/hooks/common/useIntl';
import type { AnnotationEditor } from '@/screens/reader/editing/annotationEditor';
import { spacing } from '@/theme';
import { createId } from '@/utils/common/createId';

const AUTOSAVE_DELAY_MS = 1000;

export interface OpenNote {
  pageIndex: number;
  note: Note;
  /** `null` for a new note. */
  stored: Annotation<Note> | null;
  isReadOnly: boolean;
}

interface NoteSheetProps {
  editor: AnnotationEditor;
  openNote: OpenNote;
  onClose: () => void;
}

/** Saves after a pause in typing, when the app leaves the foreground, and at unmount. */
function useNoteAutosave(editor: AnnotationEditor, openNote: OpenNote, text: string) {
  const [groupKey] = useState(createId);
  const storedRef = useRef(openNote.stored);
  const latestTextRef = useRef(text);

  function saveText(nextText: string): void {
    latestTextRef.current = nextText;
    const note = { ...openNote.note, text: nextText.trim() };
    if (note.text === (storedRef.current?.content.text ?? '')) return;
    storedRef.current = editor.saveNote(openNote.pageIndex, storedRef.current, note, groupKey);
  }
  const saveLatestText = useEffectEvent(() => saveText(latestTextRef.current));

  useEffect(() => {
    latestTextRef.current = text;
    const timer = setTimeout(() => saveLatestText(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveLatestText());
    return () => {
      subscription.remove();
      saveLatestText();
    };
  }, []);
  return saveText;
}

function NoteEditorSheet({ editor, openNote, onClose }: NoteSheetProps) {
  const { formatMessage } = useIntl();
  const [text, setText] = useState(openNote.note.text);
  const saveText = useNoteAutosave(editor, openNote, text);

  function deleteNote(): void {
    saveText('');
    onClose();
  }

  const footer = (
    <View style={styles.buttons}>
      {openNote.stored && (
        <Button
          label={formatMessage({ id: 'common.delete', defaultMessage: 'Delete' })}
          icon="trash-outline"
          variant="neutral"
          onPress={deleteNote}
        />
      )}
      <Button
        label={formatMessage({ id: 'common.done', defaultMessage: 'Done' })}
        style={styles.doneButton}
        onPress={onClose}
      />
    </View>
  );
  return (
    <Sheet
      title={
        openNote.stored
          ? formatMessage({ id: 'reader.note.editTitle', defaultMessage: 'Edit note' })
          : formatMessage({ id: 'reader.note.newTitle', defaultMessage: 'New note' })
      }
      footer={footer}
      onClose={onClose}
    >
      <TextField
        label={formatMessage({ id: 'reader.note.text', defaultMessage: 'Note text' })}
        isLabelHidden
        placeholder={formatMessage({
          id: 'reader.note.placeholder',
          defaultMessage: 'Write your note',
        })}
        hint={formatMessage({
          id: 'reader.note.hint',
          defaultMessage: 'Saved as you type. Drag a note on the page to move it.',
        })}
        value={text}
        maxLength={NOTE_MAX_LENGTH}
        multiline
        autoFocus
        style={styles.input}
        onChangeText={setText}
      />
    </Sheet>
  );
}

export function NoteSheet(props: NoteSheetProps) {
  const { formatMessage } = useIntl();
  if (!props.openNote.isReadOnly) return <NoteEditorSheet {...props} />;
  return (
    <Sheet
      title={formatMessage({ id: 'reader.note.title', defaultMessage: 'Note' })}
      subtitle={formatMessage({ id: 'reader.status.readOnly', defaultMessage: 'Read-only' })}
      onClose={props.onClose}
    >
      <Text selectable>{props.openNote.note.text}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 132 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  doneButton: { flexGrow: 1 },
});
