let unsavedFormCount = 0;

/** Counts a form as edited until the returned function is called. */
export function registerUnsavedInput(): () => void {
  unsavedFormCount++;
  return () => {
    unsavedFormCount--;
  };
}

export function hasUnsavedInput(): boolean {
  return unsavedFormCount > 0;
}
