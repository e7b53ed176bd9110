import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { Biometry } from '../../../src/device/vault';
import { present } from './present';
import { SystemDialog } from './SystemDialog';

const GLYPHS = { face: ScanFace, fingerprint: Fingerprint };

type Choice<Answer> = [answer: Answer, label: string];

interface Question<Answer> {
  name: string;
  title: string;
  glyph?: Biometry;
  /** Escape gives the last. */
  answers: [...Choice<Answer>[], Choice<Answer>];
}

export function ask<Answer>({
  name,
  title,
  glyph,
  answers,
}: Question<Answer>): Promise<Answer> {
  const Glyph = glyph && GLYPHS[glyph];
  const [refusal] = answers.at(-1) as Choice<Answer>;
  return present(close => (
    <SystemDialog name={name} shape="alert" onDismiss={() => close(refusal)}>
      <h2>
        {Glyph && <Glyph size={48} strokeWidth={1.5} />}
        {title}
      </h2>
      {answers.map(([answer, label]) => (
        <button key={label} onClick={() => close(answer)}>
          {label}
        </button>
      ))}
    </SystemDialog>
  ));
}
