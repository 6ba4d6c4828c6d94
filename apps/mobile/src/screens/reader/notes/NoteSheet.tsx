import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { Sheet } from '@/components/common/Sheet';
import { SwitchRow } from '@/components/common/SwitchRow';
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
function useNoteAutosave(editor: AnnotationEditor, openNote: OpenNote, editedNote: Note) {
  const [groupKey] = useState(createId);
  const storedRef = useRef(openNote.stored);
  const latestNoteRef = useRef(editedNote);

  function saveNote(nextNote: Note): void {
    latestNoteRef.current = nextNote;
    const note = { ...nextNote, text: nextNote.text.trim() };
    const { text = '', isCollapsed } = storedRef.current?.content ?? {};
    if (note.text === text && !note.isCollapsed === !isCollapsed) return;
    storedRef.current = editor.saveNote(openNote.pageIndex, storedRef.current, note, groupKey);
  }
  const saveLatestNote = useEffectEvent(() => saveNote(latestNoteRef.current));

  useEffect(() => {
    latestNoteRef.current = editedNote;
    const timer = setTimeout(() => saveLatestNote(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [editedNote]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveLatestNote());
    return () => {
      subscription.remove();
      saveLatestNote();
    };
  }, []);
  return saveNote;
}

function NoteEditorSheet({ editor, openNote, onClose }: NoteSheetProps) {
  const { formatMessage } = useIntl();
  const [note, setNote] = useState(openNote.note);
  const saveNote = useNoteAutosave(editor, openNote, note);

  function deleteNote(): void {
    saveNote({ ...note, text: '' });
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
        value={note.text}
        maxLength={NOTE_MAX_LENGTH}
        multiline
        autoFocus
        style={styles.input}
        onChangeText={(text) => setNote((current) => ({ ...current, text }))}
      />
      <SettingsGroup>
        <SwitchRow
          icon="contract-outline"
          label={formatMessage({
            id: 'reader.note.collapse',
            defaultMessage: 'Collapse to an icon',
          })}
          isOn={note.isCollapsed === true}
          onChange={(isCollapsed) => setNote((current) => ({ ...current, isCollapsed }))}
        />
      </SettingsGroup>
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
