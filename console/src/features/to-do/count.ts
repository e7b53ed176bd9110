/** How many things wait for this person, which the navigation shows beside To do. */
export function useToDoCount(): number {
  return 0;
}
