import { BlurTargetView, BlurView } from 'expo-blur';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_WORDING, composeCard, type FridgeCard } from '../model/fridgeCard';
import { STARTING_PLAN } from '../model/household';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PaletteScope, SchemeContext } from './PaletteScope';

/** The card as it prints: dark on white in either theme. */
export function CardPreview({ card }: { card: FridgeCard }): ReactNode {
  const part = 'gap-2 border-t-2 border-ink pt-3';
  return (
    <SchemeContext value="light">
      <PaletteScope className="gap-3 rounded-xl border border-edge bg-panel p-4">
        <View>
          <AppText variant="heading" level={2}>
            {CARD_WORDING.title}
          </AppText>
          <AppText variant="strong">{card.householdLabel}</AppText>
        </View>
        <View className={part}>
          {card.steps.map(({ heading, text }) => (
            <View key={heading}>
              <AppText variant="strong">{heading}</AppText>
              <AppText>{text}</AppText>
            </View>
          ))}
        </View>
        {card.numbers.length > 0 && (
          <View className={part}>
            <AppText variant="strong">{CARD_WORDING.numbers}</AppText>
            {card.numbers.map(({ name, digits }) => (
              <View key={digits} className="flex-row flex-wrap justify-between gap-x-3">
                <AppText>{name}</AppText>
                <AppText variant="strong">{digits}</AppText>
              </View>
            ))}
          </View>
        )}
        {card.neverDos.length > 0 && (
          <View className={part}>
            {card.neverDos.map((rule) => (
              <AppText key={rule}>{rule}</AppText>
            ))}
          </View>
        )}
        <View className={part}>
          <AppText variant="strong">{CARD_WORDING.phrase}</AppText>
          <View className="h-4 border-b border-ink" />
          <AppText variant="small">{CARD_WORDING.keepBlank}</AppText>
        </View>
      </PaletteScope>
    </SchemeContext>
  );
}

/** Holds sample text, not the household's card, as older Android phones cannot blur. */
export function BlurredSample(): ReactNode {
  const sample = useRef<View>(null);
  return (
    <View accessible role="img" aria-label="Blurred sample of the fridge card" className="h-[240px] overflow-hidden rounded-xl">
      <View aria-hidden>
        <BlurTargetView ref={sample}>
          <CardPreview card={composeCard({ ...STARTING_PLAN, householdLabel: 'Sample household' }, [], null)} />
        </BlurTargetView>
      </View>
      <BlurView blurTarget={sample} blurMethod="dimezisBlurViewSdk31Plus" intensity={20} tint="light" style={StyleSheet.absoluteFill} />
      <View className="absolute inset-0 items-center justify-center">
        <View className="h-20 w-20 items-center justify-center rounded-full bg-accent">
          <Icon name="lock-closed" tone="on-fill" size={36} />
        </View>
      </View>
    </View>
  );
}
