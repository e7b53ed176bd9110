import type { Root } from 'react-dom/client';
import { applyPalette } from './palette';
import { Preview } from './panel/Preview';
import './panel/preview.css';

export function start(root: Root): void {
  applyPalette();
  root.render(<Preview />);
}
