/**
 * A phone calls `onLayout` when a view moves, and react-native-web only when it changes size.
 * After one row had shrunk, a list would lose its place among the others and draw them all.
 * So when a view changes size, this also reports those of its children that have moved.
 */
export class LayoutObserver extends ResizeObserver {
  private readonly tops = new WeakMap<Element, number>();

  constructor(callback: ResizeObserverCallback) {
    super(entries => {
      this.watchForMoves(entries.map(({ target }) => target));
      callback(entries, this);
    });
  }

  override unobserve(target: Element): void {
    this.tops.delete(target);
    super.unobserve(target);
  }

  private watchForMoves(resized: Element[]): void {
    const topOf = (view: Element): number =>
      view instanceof HTMLElement ? view.offsetTop : 0;
    resized.forEach(view => this.tops.set(view, topOf(view)));
    for (const child of resized.flatMap(view => [...view.children])) {
      if (this.tops.has(child) && this.tops.get(child) !== topOf(child)) {
        // Whatever is observed afresh is reported.
        this.unobserve(child);
        this.observe(child);
      }
    }
  }
}
