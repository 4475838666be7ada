import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import type { StackRoutes, TabRoutes } from './routes';

type LaterParts = typeof import('./laterParts');
type LaterRoute = Exclude<keyof StackRoutes | keyof TabRoutes, 'Main' | 'Home' | 'CallMode'>;

let loaded: LaterParts | undefined;

/** Not React.lazy: that holds a fallback for 300 ms, and never tries again after a failed load. */
function useLaterParts(): LaterParts | Error | undefined {
  const [parts, setParts] = useState<LaterParts | Error | undefined>(loaded);
  useEffect(() => {
    if (parts) return;
    import('./laterParts').then(
      (imported) => {
        loaded = imported;
        setParts(imported);
      },
      (cause) => setParts(new Error('Part of the app did not load', { cause }))
    );
  }, [parts]);
  return parts;
}

/** Shows the screen named after its route. */
export function LaterScreen({ route }: { route: { name: LaterRoute } }): ReactNode {
  const parts = useLaterParts();
  if (parts instanceof Error) throw parts;
  const Loaded = parts?.[`${route.name}Screen`] as ComponentType<{ route: object }> | undefined;
  return Loaded && <Loaded route={route} />;
}

/** Home and Call Mode carry on if this fails to load. */
export function LaterUpkeep(): ReactNode {
  const parts = useLaterParts();
  return parts && !(parts instanceof Error) && <parts.Upkeep />;
}
