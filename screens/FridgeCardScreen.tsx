import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { CardPreview } from '../components/CardPreview';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { useDevice } from '../contexts/DeviceContext';
import { useOutsideAction } from '../hooks/useOutsideAction';
import { cardAsHtml, composeCard, type FridgeCard } from '../model/fridgeCard';
import { useAppSelector } from '../store/hooks';
import { selectContacts, selectKit, selectPlan } from '../store/selectors';
import { KitOffer } from './parts/KitOffer';
import { PlanNeeded } from './parts/PlanNeeded';

function PrintableCard({ card }: { card: FridgeCard }): ReactNode {
  const { printer } = useDevice();
  const { notice, perform } = useOutsideAction();

  const print = (): void =>
    perform(() => printer.print(cardAsHtml(card)).then(() => null), 'The card could not be printed. Try again, or share it as a PDF.');
  const sharePdf = (): void =>
    perform(
      async () => ((await printer.sharePdf(cardAsHtml(card))) === 'viaPrintWindow' ? 'In the print window, choose "Save as PDF".' : null),
      'The PDF could not be shared. Your phone may be full.'
    );

  return (
    <>
      <Section>
        <Button label="Print" icon="print-outline" onPress={print} />
        <Button label="Share as PDF" look="tinted" icon="share-social-outline" onPress={sharePdf} />
      </Section>
      {notice && <Notice kind="answer" {...notice} />}
      {card.numbers.length === 0 && <Notice tone="caution" text="The card has no numbers yet. Add a callback contact before you print." />}
      <CardPreview card={card} />
    </>
  );
}

export function FridgeCardScreen(): ReactNode {
  const navigation = useNavigation();
  const { phone } = useDevice();
  const isUnlocked = useAppSelector(selectKit) === 'unlocked';
  const plan = useAppSelector(selectPlan);
  const contacts = useAppSelector(selectContacts);
  return (
    <Screen key={String(isUnlocked)} title="Fridge card" onBack={navigation.goBack}>
      {!isUnlocked && <KitOffer />}
      {isUnlocked &&
        (plan ? (
          <PrintableCard card={composeCard(plan, contacts, phone.region())} />
        ) : (
          <PlanNeeded hint="The Family Kit is yours. The card is made from your plan." />
        ))}
    </Screen>
  );
}
