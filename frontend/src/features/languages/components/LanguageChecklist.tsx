import { ALL_LANGUAGES, LANGUAGE_NAMES, type Lang } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import {
  Badge,
  CheckboxRow,
  IconTile,
  ListGroup,
  Text,
  toggleSelection,
} from '../../../components/ui';

const LANGUAGE_DETAILS: Record<Lang, { abbreviation: string; sample: string; status?: string }> = {
  py: { abbreviation: 'Py', sample: 'print(s)' },
  cpp: { abbreviation: 'C++', sample: 'cout << s;' },
  java: { abbreviation: 'Jv', sample: 'System.out.println(s);' },
  pas: { abbreviation: 'Pas', sample: 'writeln(s);', status: 'In development' },
};

interface LanguageChecklistProps {
  langs: readonly Lang[];
  onChange: (langs: Lang[]) => void;
}

export function LanguageChecklist({ langs, onChange }: LanguageChecklistProps): ReactElement {
  return (
    <ListGroup>
      {ALL_LANGUAGES.map(lang => {
        const name = LANGUAGE_NAMES[lang];
        const { abbreviation, sample, status } = LANGUAGE_DETAILS[lang];
        return (
          <CheckboxRow
            key={lang}
            aria-label={status ? `${name}, ${status}` : name}
            leading={<IconTile text={abbreviation} font="codeBold" />}
            title={name}
            badge={status !== undefined && <Badge label={status} tone="warning" />}
            subtitle={
              <Text variant="badge" font="code" color="secondaryText" numberOfLines={1}>
                {sample}
              </Text>
            }
            isChecked={langs.includes(lang)}
            onPress={() => onChange(toggleSelection(langs, lang, ALL_LANGUAGES))}
            style={styles.row}
          />
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
