import { type ReactElement, useState } from 'react';
import * as v from 'valibot';
import { Dialog } from '@/components/common/Dialog';
import { TextField } from '@/components/common/TextField';
import { nameSchema } from '@/document/limits';

interface Props {
  title: string;
  name: string;
  onRename: (name: string) => void;
  onClose: () => void;
}

export function RenameDialog({ title, name, onRename, onClose }: Props): ReactElement {
  const [text, setText] = useState(name);
  const [error, setError] = useState<string | null>(null);

  const submit = (): void => {
    const result = v.safeParse(nameSchema, text);
    if (result.success) onRename(result.output);
    else setError(result.issues[0].message);
  };

  return (
    <Dialog
      title={title}
      confirmLabel="Rename"
      onConfirm={submit}
      onClose={onClose}
      // A stray tap outside must not lose what was typed.
      onDismiss={() => text === name && onClose()}
    >
      <TextField
        label="Name"
        value={text}
        error={error}
        autoFocus
        selectTextOnFocus
        onChangeText={typed => {
          setText(typed);
          setError(null);
        }}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
