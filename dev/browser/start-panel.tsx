import type { Root } from 'react-dom/client';
import { applyTheme } from './theme';
import { Preview } from './panel/Preview';
import './panel/preview.css';

export function start(root: Root): void {
  applyTheme();
  root.render(<Preview />);
}
