import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { MomentField } from '../components/MomentField';
import { NOT_SAVED, Notice } from '../components/Notice';
import { PasteInvitationSheet } from '../components/PasteInvitationSheet';
import { Screen } from '../components/Screen';
import { RowGroup, Section } from '../components/Section';
import { TextField } from '../components/TextField';
import { ToggleRow } from '../components/ToggleRow';
import { DEFAULT_STEPS, NEVER_DO_WORDING, PHRASE_HINT, STEP_ORDER } from '../content/guidance';
import { useDraftForm } from '../hooks/useDraftForm';
import type { SharedPlan } from '../model/invitation';
import { draftFromPlan } from '../model/planForm';
import { LIMITS, NEVER_DOS, type NeverDo } from '../model/records';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { savePlan } from '../store/plan';
import { selectPlan } from '../store/selectors';

export function PlanScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectPlan);
  const [isNew] = useState(plan === null);
  const [invitation, setInvitation] = useState<'none' | 'pasting' | 'used'>('none');
  const { draft, errors, failures, change, submit } = useDraftForm(
    () => draftFromPlan(plan),
    (edited) => dispatch(savePlan(edited))
  );

  function fillFrom(shared: SharedPlan): void {
    change(shared);
    setInvitation('used');
  }

  const setNeverDo = (rule: NeverDo, isOn: boolean): void =>
    change({ neverDo: NEVER_DOS.filter((other) => (other === rule ? isOn : draft.neverDo.includes(other))) });

  return (
    <Screen title={isNew ? 'Make your plan' : 'Your plan'} onBack={navigation.goBack} footer={<Button label="Save" onPress={submit} />}>
      {failures > 0 && <Notice key={failures} kind="answer" {...NOT_SAVED} />}
      <Button label="Paste an invitation" look="tinted" icon="clipboard-outline" onPress={() => setInvitation('pasting')} />
      {invitation === 'pasting' && <PasteInvitationSheet onRead={fillFrom} onClose={() => setInvitation('none')} />}
      {invitation === 'used' && <Notice kind="answer" tone="safe" text="Filled in from the invitation. Read it through, then save." />}

      <TextField
        label="Household name"
        autoCapitalize="words"
        limit={LIMITS.householdLabel}
        value={draft.householdLabel}
        error={errors.householdLabel}
        onChange={(householdLabel) => change({ householdLabel })}
      />

      <Section title="Agree it face to face">
        <AppText tone="muted">Pick a few words that no stranger could guess. Keep them out of this app and out of messages.</AppText>
        <RowGroup>
          <ToggleRow
            kind="checkbox"
            title="We agreed our phrase in person"
            value={draft.phraseConfirmed}
            onChange={(phraseConfirmed) => change({ phraseConfirmed })}
          />
        </RowGroup>
        <MomentField
          mode="date"
          label="Date agreed"
          hint="Optional"
          value={draft.phraseAgreedOn}
          error={errors.phraseAgreedOn}
          onChange={(phraseAgreedOn) => change({ phraseAgreedOn })}
        />
        {draft.phraseAgreedOn && <Button label="Clear the date" look="plain" onPress={() => change({ phraseAgreedOn: null })} />}
      </Section>

      {STEP_ORDER.map(({ field, title }) => (
        <TextField
          key={field}
          label={title}
          hint={PHRASE_HINT}
          multiline
          limit={LIMITS.step}
          value={draft[field]}
          error={errors[field]}
          onChange={(text) => change({ [field]: text })}
        />
      ))}
      <Button label="Restore default wording" look="plain" icon="refresh-outline" onPress={() => change(DEFAULT_STEPS)} />

      <Section title="Whoever asks">
        <RowGroup>
          {NEVER_DOS.map((rule) => (
            <ToggleRow
              key={rule}
              title={NEVER_DO_WORDING[rule]}
              value={draft.neverDo.includes(rule)}
              onChange={(isOn) => setNeverDo(rule, isOn)}
            />
          ))}
        </RowGroup>
      </Section>
      {isNew && <Button label="Not now" look="plain" onPress={navigation.goBack} />}
    </Screen>
  );
}
