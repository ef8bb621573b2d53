import { useEffect, useState } from 'react';

/** Mantine returns the focus when `opened` becomes false, which never happens to a dialog that is unmounted. */
export function useReturnFocus(): void {
  const [previousElement] = useState(document.activeElement);
  useEffect(() => {
    return () => {
      if (previousElement instanceof HTMLElement) {
        previousElement.focus();
      }
    };
  }, [previousElement]);
}
