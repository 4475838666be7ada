import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export function Section({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2">
      {title && (
        <AppText variant="strong" level={2} className="px-1">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

export function Card({ children, className = '' }: { children: ReactNode; className?: string }): ReactNode {
  return <View className={`gap-3 rounded-2xl bg-panel p-4 ${className}`}>{children}</View>;
}

/** A card of rows, with a rule between each. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="rounded-2xl bg-panel">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="mx-4 border-t border-rule" />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
