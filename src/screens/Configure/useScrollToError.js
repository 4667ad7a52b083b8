import { useEffect, useRef } from 'react';
import { GAP } from '../../constants/layout.js';

/** Brings the first field at fault into sight when a save is refused. `place(name)` gives a ref. */
export function useScrollToError({ errors, submitCount, isSubmitting }) {
  const scrollRef = useRef(null);
  const cards = useRef({});
  const handled = useRef(0);

  useEffect(() => {
    if (isSubmitting || handled.current === submitCount) return;
    handled.current = submitCount;
    const scroller = scrollRef.current;
    const [, card] = Object.entries(cards.current).find(([name]) => errors[name]) ?? [];
    if (!scroller || !card) return;
    card.measureLayout(scroller.getInnerViewRef(), (x, y) => scroller.scrollTo({ y: y - GAP }));
  }, [errors, submitCount, isSubmitting]);

  const place = (name) => (card) => {
    cards.current[name] = card;
  };
  return { scrollRef, place };
}
