import { type ReactNode, useState } from 'react';
import { readInvitation, type SharedPlan } from '../model/invitation';
import { Button } from './Button';
import type { FieldError } from './FieldFrame';
import { Overlay } from './Overlay';
import { TextField } from './TextField';

export function PasteInvitationSheet({ onRead, onClose }: { onRead(plan: SharedPlan): void; onClose(): void }): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState<FieldError>();

  function read(): void {
    const reading = readInvitation(text);
    if (reading.ok) onRead(reading.plan);
    else setError({ text: reading.message });
  }

  return (
    <Overlay title="Paste an invitation" placement="sheet" onClose={onClose}>
      <TextField
        label="Invitation"
        hint="Press and hold in the box, then choose Paste"
        multiline
        fixedHeight
        value={text}
        onChange={setText}
        error={error}
      />
      <Button label="Use this invitation" onPress={read} />
      <Button label="Cancel" look="plain" onPress={onClose} />
    </Overlay>
  );
}
