import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IdentifierKind } from '../../api/auth';
import { ListRow } from '../../components/ListRow';
import { IDENTIFIER_STYLES } from '../../constants/identifiers';
import { formatPhone } from '../../lib/phone';

const REPLACEMENT_SCREENS = { email: 'ReplaceEmail', phone: 'ReplacePhone' } as const;

interface IdentifierRowProps {
  kind: IdentifierKind;
  value: string | null;
  isReadOnly?: boolean;
}

export function IdentifierRow({ kind, value, isReadOnly }: IdentifierRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!value) {
    return (
      <ListRow
        {...IDENTIFIER_STYLES[kind]}
        title={t(`auth.${kind}.add`)}
        onPress={() => navigation.navigate('AddIdentifier')}
      />
    );
  }

  const content = { ...IDENTIFIER_STYLES[kind], subtitle: formatPhone(value) };
  if (isReadOnly) return <ListRow {...content} title={t(`auth.${kind}.name`)} />;
  return (
    <ListRow
      {...content}
      title={t(`auth.${kind}.replace`)}
      onPress={() => navigation.navigate(REPLACEMENT_SCREENS[kind])}
    />
  );
}
