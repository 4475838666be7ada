import { type ReactNode, useEffect, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BlurredSample } from '../../components/CardPreview';
import { Notice, type NoticeContent } from '../../components/Notice';
import { RadioGroup } from '../../components/RadioGroup';
import { Section } from '../../components/Section';
import { STORE_UNAVAILABLE } from '../../content/guidance';
import { useDevice } from '../../contexts/DeviceContext';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import type { Billing, Product, TestStoreMode } from '../../services/interfaces/Billing';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { buyKit, type KitResult, restoreKit } from '../../store/kit';
import { selectKit } from '../../store/selectors';

const RESULTS: Record<KitResult, NoticeContent | null> = {
  unlocked: null,
  cancelled: { tone: 'accent', text: 'Purchase cancelled.' },
  failed: { tone: 'risky', text: 'The purchase did not go through. Please try again.' },
  nothingToRestore: { tone: 'caution', text: 'The store has no purchase to restore.' },
  unreachable: { tone: 'caution', text: STORE_UNAVAILABLE },
  notSaved: {
    tone: 'risky',
    title: 'Not saved',
    text: 'The kit is yours, but your phone could not store that. Free some space, then restore it.',
  },
};

const TEST_MODES: { value: TestStoreMode; title: string }[] = [
  { value: 'approve', title: 'Approve' },
  { value: 'cancel', title: 'Cancel' },
  { value: 'fail', title: 'Fail' },
  { value: 'unreachable', title: 'Be unreachable' },
];

function TestStorePanel({ controls }: { controls: NonNullable<Billing['testControls']> }): ReactNode {
  const [mode, setMode] = useState(controls.mode);

  function choose(chosen: TestStoreMode): void {
    controls.setMode(chosen);
    setMode(chosen);
  }

  return (
    <Section title="Test store: no money is taken">
      <RadioGroup label="What the test store does" options={TEST_MODES} value={mode} onChange={choose} />
    </Section>
  );
}

export function KitOffer(): ReactNode {
  const dispatch = useAppDispatch();
  const { billing } = useDevice();
  const isPending = useAppSelector(selectKit) === 'pending';
  const { run } = useOneAtATime();
  const [product, setProduct] = useState<Product>();
  const [notice, setNotice] = useState<NoticeContent | null>(null);

  // With no price to show, Buy still says why when it is tapped.
  useEffect(() => void billing.getProduct().then(setProduct, () => {}), [billing]);

  const askStore = (request: typeof buyKit): Promise<void> =>
    run(async () => {
      setNotice(null);
      setNotice(RESULTS[await dispatch(request())]);
    });

  return (
    <>
      <BlurredSample />
      <Section>
        <AppText>One purchase unlocks a large-print card with your steps and four numbers, to keep by the phone.</AppText>
        {product && <AppText variant="strong">{`${product.title}: ${product.price}`}</AppText>}
        <Button label="Buy Family Kit" disabled={isPending} onPress={() => askStore(buyKit)} />
        <Button label="Restore purchase" look="plain" disabled={isPending} onPress={() => askStore(restoreKit)} />
      </Section>
      {isPending && <Notice kind="answer" tone="accent" text="Waiting for the store…" />}
      {notice && <Notice kind="answer" {...notice} />}
      {billing.testControls && <TestStorePanel controls={billing.testControls} />}
    </>
  );
}
