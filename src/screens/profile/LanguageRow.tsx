import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { getLanguage } from '../../i18n/i18n';
import { setLanguageOverride, useLanguageStore } from '../../stores/language';
import { OptionSheet } from '../shared/OptionSheet';

// Each language is named in itself, so that a user can find theirs from the other one.
const LANGUAGE_NAMES = { tr: 'Türkçe', en: 'English' };

export function LanguageRow() {
  const { t } = useTranslation();
  const override = useLanguageStore((state) => state.override);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="language-outline"
        accent="accentBlue"
        title={t('profile.language')}
        trailing={LANGUAGE_NAMES[getLanguage()]}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('profile.language')}
        options={[
          { value: 'device', title: t('profile.deviceLanguage') },
          { value: 'tr', title: LANGUAGE_NAMES.tr },
          { value: 'en', title: LANGUAGE_NAMES.en },
        ]}
        value={override ?? 'device'}
        onSelect={(value) => setLanguageOverride(value === 'device' ? null : value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
