import { Activity, useState, type PropsWithChildren, type ReactNode } from 'react';

/**
 * While `isVisible` is false, renders `children` at idle priority, hidden and without their
 * effects. The press that shows them then pays only for layout and paint.
 */
export function Prerendered({
  isVisible,
  children,
}: PropsWithChildren<{ isVisible: boolean }>): ReactNode {
  // Hiding starts a new instance, so that every showing has fresh state and mount animations.
  const [instance, setInstance] = useState({ isVisible, key: 0 });
  if (instance.isVisible !== isVisible)
    setInstance({ isVisible, key: isVisible ? instance.key : instance.key + 1 });

  return (
    <Activity key={instance.key} mode={isVisible ? 'visible' : 'hidden'}>
      {children}
    </Activity>
  );
}
