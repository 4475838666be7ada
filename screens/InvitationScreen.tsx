import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { InvitationCode } from '../components/InvitationCode';
import { Notice } from '../components/Notice';
import { Overlay } from '../components/Overlay';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { TextField } from '../components/TextField';
import { PHRASE_HINT } from '../content/guidance';
import { useDevice } from '../contexts/DeviceContext';
import { useOutsideAction } from '../hooks/useOutsideAction';
import { findSendingProblem, writeInvitation } from '../model/invitation';
import { useAppSelector } from '../store/hooks';
import { selectPlan } from '../store/selectors';
import { PlanNeeded } from './parts/PlanNeeded';

function InvitationPreview({ standard }: { standard: string }): ReactNode {
  const { shareText } = useDevice();
  const { notice, perform } = useOutsideAction();
  const [text, setText] = useState(standard);
  const [showsCode, setShowsCode] = useState(false);
  const problem = useMemo(() => findSendingProblem(text, standard), [text, standard]);

  const share = (): void =>
    perform(
      async () => ((await shareText(standard)) === 'copied' ? 'Copied. Paste it into a message.' : null),
      'The invitation could not be shared. Try again, or show the QR code.'
    );

  return (
    <>
      <AppText>Send your steps to family. Your contacts are left out.</AppText>
      <Section>
        <Button label="Share" icon="share-social-outline" disabled={problem !== null} onPress={share} />
        <Button label="Show QR code" look="tinted" icon="qr-code-outline" disabled={problem !== null} onPress={() => setShowsCode(true)} />
      </Section>
      {notice && <Notice kind="answer" {...notice} />}
      <TextField label="Invitation" hint={PHRASE_HINT} multiline value={text} onChange={setText} />
      {problem && (
        <Notice kind="answer" tone="risky" title="Sharing is blocked" text={problem}>
          <Button label="Restore the invitation" look="plain" onPress={() => setText(standard)} />
        </Notice>
      )}
      {showsCode && (
        <Overlay title="Scan to join" placement="sheet" onClose={() => setShowsCode(false)}>
          <InvitationCode text={standard} />
          <Button label="Close" look="plain" onPress={() => setShowsCode(false)} />
        </Overlay>
      )}
    </>
  );
}

export function InvitationScreen(): ReactNode {
  const navigation = useNavigation();
  const plan = useAppSelector(selectPlan);
  return (
    <Screen title="Invite family" onBack={navigation.goBack}>
      {plan ? (
        <InvitationPreview key={plan.updatedAt} standard={writeInvitation(plan)} />
      ) : (
        <PlanNeeded hint="The invitation carries your household name and steps." />
      )}
    </Screen>
  );
}
