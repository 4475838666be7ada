import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { Button } from '../components/Button';
import { CountryField } from '../components/CountryField';
import { NOT_SAVED, Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { TextField } from '../components/TextField';
import { PHRASE_HINT } from '../content/guidance';
import { useDevice } from '../contexts/DeviceContext';
import { useConfirm } from '../contexts/DialogContext';
import { useContactImport } from '../hooks/useContactImport';
import { useDraftForm } from '../hooks/useDraftForm';
import { draftFromContact, newContactDraft } from '../model/contactForm';
import { findCountry } from '../model/countries';
import { readCallbackNumber } from '../model/phoneNumber';
import { LIMITS, type TrustedContact } from '../model/records';
import { removeContact, saveContact } from '../store/contacts';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectContacts } from '../store/selectors';

export type ContactParams = { id?: string; isBank?: boolean } | undefined;

export function ContactScreen({ route: { params } }: StaticScreenProps<ContactParams>): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { phone } = useDevice();
  const confirm = useConfirm();
  const contacts = useAppSelector(selectContacts);
  const [existing] = useState(() => contacts.find(({ id }) => id === params?.id));
  const form = useDraftForm(
    () => (existing ? draftFromContact(existing) : newContactDraft(phone.region(), params?.isBank ?? false)),
    (edited) => dispatch(saveContact(edited, existing?.id))
  );
  const { draft, errors, failures, change } = form;
  const { notice, importOne } = useContactImport(form);
  const number = useMemo(() => readCallbackNumber(draft.phone, draft.region), [draft.phone, draft.region]);

  async function confirmDelete({ id, name }: TrustedContact): Promise<void> {
    if (!(await confirm({ title: `Delete ${name}?`, message: 'They will no longer show in Call Mode.', confirmLabel: 'Delete contact' })))
      return;
    await form.finishWith(async () => ((await dispatch(removeContact(id))) ? 'saved' : 'notSaved'));
  }

  return (
    <Screen
      title={existing ? 'Edit contact' : 'New contact'}
      onBack={navigation.goBack}
      footer={<Button label="Save" onPress={form.submit} />}
    >
      {failures > 0 && <Notice key={failures} kind="answer" {...NOT_SAVED} />}
      <Button label="Import from contacts" look="tinted" icon="person-circle-outline" onPress={importOne} />
      {notice && <Notice kind="answer" {...notice} />}
      <TextField
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        limit={LIMITS.name}
        value={draft.name}
        error={errors.name}
        onChange={(name) => change({ name })}
      />
      <Section>
        <TextField
          label="Phone number"
          hint={params?.isBank ? 'Copy it from the back of your card' : 'One you already know, never one a caller gave you'}
          inputMode="tel"
          value={draft.phone}
          error={errors.phone}
          onChange={(text) => change({ phone: text })}
        />
        {number.ok && !errors.phone && (
          <Notice
            kind={number.e164 === existing?.phone ? 'standing' : 'answer'}
            tone="accent"
            icon="call-outline"
            title="Will be saved as"
            text={`${number.spaced}\n${findCountry(number.country)?.name ?? 'International'}`}
          />
        )}
      </Section>
      {/* The number is passed again so that its error, which was for the old country, is cleared. */}
      <CountryField region={draft.region} onChange={(region) => change({ region, phone: draft.phone })} />
      <TextField
        label="Relationship"
        hint="Optional"
        limit={LIMITS.relationship}
        value={draft.relationship}
        error={errors.relationship}
        onChange={(relationship) => change({ relationship })}
      />
      <TextField
        label="Verified by"
        hint={PHRASE_HINT}
        multiline
        limit={LIMITS.note}
        value={draft.note}
        error={errors.note}
        onChange={(note) => change({ note })}
      />
      {existing && (
        <Button label="Delete" look="danger" icon="trash-outline" className="my-6 self-start" onPress={() => confirmDelete(existing)} />
      )}
    </Screen>
  );
}
