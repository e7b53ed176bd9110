import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { TextField } from '../inputs/TextField';
import { Text } from '../text/Text';
import type { Choice } from './ChoiceList';
import { ChoiceSheet } from './ChoiceSheet';

const PAGE = 20;
/** With no more than these, searching is slower than looking. */
const MAX_UNSEARCHED = 8;

function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export interface Lookup<Item> {
  /** The likeliest first. Called only while the sheet is open. */
  list: () => readonly Item[];
  /** Called only for the rows that are drawn. */
  choiceOf: (item: Item) => Choice<string>;
  /** What a search looks through. */
  wordsOf: (item: Item) => string;
}

interface LookupSheetProps<Item> {
  title: string;
  lookup: Lookup<Item>;
  value: string | undefined;
  onChoose: (value: string) => void;
  onClose: () => void;
}

/** One of any number of choices: it draws a page at a time, and searches the rest. */
export function LookupSheet<Item>({
  lookup,
  ...sheet
}: LookupSheetProps<Item>): React.JSX.Element {
  const { t } = useTranslation();
  const [items] = useState(lookup.list);
  const [query, setQuery] = useState('');
  const [shown, setShown] = useState(PAGE);
  const words = fold(query).split(/\s+/).filter(Boolean);
  const found = items.filter(item =>
    words.every(word => fold(lookup.wordsOf(item)).includes(word)),
  );
  return (
    <ChoiceSheet
      {...sheet}
      choices={found.slice(0, shown).map(lookup.choiceOf)}
      above={
        items.length > MAX_UNSEARCHED && (
          <TextField
            icon={Search}
            label={t('common.lookup.search')}
            enterKeyHint="search"
            autoCorrect={false}
            value={query}
            onChange={setQuery}
          />
        )
      }
      below={
        <>
          {found.length === 0 && (
            <Text color="muted" centered>
              {t('common.lookup.none')}
            </Text>
          )}
          {found.length > shown && (
            <Button
              small
              variant="quiet"
              label={t('common.showMore')}
              onPress={() => setShown(shown + PAGE)}
            />
          )}
        </>
      }
    />
  );
}
