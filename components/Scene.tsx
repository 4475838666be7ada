import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Step } from '../model/scenarios';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PaletteScope, SchemeContext } from './PaletteScope';
import { useIsCramped } from './room';

const CHANNELS = {
  call: { name: 'Phone call', icon: 'call', frame: 'rounded-2xl bg-panel', speech: '' },
  message: {
    name: 'Message',
    icon: 'chatbubble-ellipses',
    frame: 'rounded-2xl bg-panel',
    speech: 'rounded-2xl rounded-bl-sm bg-accent-tint p-3',
  },
  door: { name: 'At your door', icon: 'home', frame: 'rounded-t-2xl border-x-8 border-t-8 border-edge bg-panel', speech: '' },
} as const;

function SceneBody({ step }: { step: Step }): ReactNode {
  const { name, icon, frame, speech } = CHANNELS[step.channel];
  const isCramped = useIsCramped();
  return (
    <PaletteScope className={`gap-3 ${isCramped ? 'p-2' : 'p-4'} ${frame}`}>
      <View accessible className="flex-row items-center gap-3 border-b border-rule pb-3">
        {!isCramped && (
          <View className={`h-12 w-12 items-center justify-center rounded-full ${step.channel === 'call' ? 'bg-safe' : 'bg-accent'}`}>
            <Icon name={icon} tone="on-fill" />
          </View>
        )}
        <View className="flex-1">
          <AppText variant="small" tone="muted">
            {name}
          </AppText>
          <AppText variant="heading">{step.from}</AppText>
        </View>
      </View>
      <View className={speech}>
        <AppText>{step.prompt}</AppText>
      </View>
      <View className="flex-row items-center gap-2 rounded-xl bg-caution-tint p-3">
        {!isCramped && <Icon name="flash" tone="caution" size={22} />}
        <AppText variant="strong" tone="caution" className="flex-1">
          {step.cue}
        </AppText>
      </View>
    </PaletteScope>
  );
}

/** One step, drawn as what it is: a call screen, which is dark on any phone, a message thread or a doorway. */
export function Scene({ step }: { step: Step }): ReactNode {
  const body = <SceneBody step={step} />;
  return step.channel === 'call' ? <SchemeContext value="dark">{body}</SchemeContext> : body;
}
