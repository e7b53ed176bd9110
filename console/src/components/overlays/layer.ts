import { createContext, type RefObject, useEffect, useState } from 'react';

/** The drawer or dialog that a component is in. */
export interface Layer {
  close: () => void;
  /** A form puts here the question to ask before a dialog closes. */
  mayClose?: RefObject<(() => Promise<boolean>) | null>;
}

export const LayerContext = createContext<Layer | null>(null);

const openLayers: object[] = [];

/**
 * Gives the focus back when the layer goes. Returns a function that says whether it is
 * the topmost, since Mantine tells every open layer of an Escape.
 */
export function useLayer(): () => boolean {
  const [layer] = useState(() => ({ opener: document.activeElement }));
  useEffect(() => {
    openLayers.push(layer);
    return () => {
      openLayers.splice(openLayers.indexOf(layer), 1);
      if (
        layer.opener instanceof HTMLElement &&
        document.activeElement === document.body
      ) {
        layer.opener.focus({ preventScroll: true });
      }
    };
  }, [layer]);
  return () => openLayers.at(-1) === layer;
}
