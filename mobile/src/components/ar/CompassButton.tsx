import type { ComponentType } from 'react';

/** A phone's compass needs no permission. */
export const CompassButton: ComponentType<{ onPress(): void }> = () => null;
