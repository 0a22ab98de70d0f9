import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { RowContent, rowStyle, type RowContentProps } from '../../components/ListRow';
import { RadioMark } from '../../components/OptionRow';
import { SearchField } from '../../components/SearchField';
import { foldText } from '../../lib/text';
import { Sheet } from './Sheet';

export interface Option<Value> extends RowContentProps {
  value: Value;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value extends string>({
  isOpen,
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter((option) => foldText(option.title).includes(foldText(searchText)));

  function closeSheet() {
    setSearchText('');
    onClose();
  }

  function selectOption(selectedValue: Value) {
    closeSheet();
    onSelect(selectedValue);
  }

  const searchField = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
    <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('common.search')} />
  );
  return (
    <Sheet isOpen={isOpen} title={title} onClose={closeSheet} header={searchField}>
      {matchingOptions.length === 0 ? (
        <AppText color="textMuted" align="center">
          {t('common.noMatches')}
        </AppText>
      ) : (
        <RowGroup>
          {matchingOptions.map(({ value: optionValue, ...contentProps }) => (
            <AnimatedPressable
              key={optionValue}
              role="radio"
              aria-checked={optionValue === value}
              onPress={() => selectOption(optionValue)}
              style={rowStyle}
            >
              <RowContent {...contentProps} />
              <RadioMark isSelected={optionValue === value} />
            </AnimatedPressable>
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
