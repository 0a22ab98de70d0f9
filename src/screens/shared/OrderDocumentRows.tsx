import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/client';
import { useOrderDocumentsQuery } from '../../api/orders';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { SectionFallback } from './SectionFallback';
import { Sheet } from './Sheet';

type DocumentName = keyof Schemas['OrderDocuments'];
type DocumentsSource = Parameters<typeof useOrderDocumentsQuery>[0];

const DOCUMENT_NAMES: DocumentName[] = ['preInformationForm', 'distanceSalesContract'];

function DocumentText({ source, name }: { source: DocumentsSource; name: DocumentName }) {
  const documentsQuery = useOrderDocumentsQuery(source);
  if (!documentsQuery.data) return <SectionFallback query={documentsQuery} height={480} />;

  return documentsQuery.data[name].split(/\n{2,}/).map((section, index) => {
    const [heading, ...lines] = section.split('\n');
    return (
      <View key={index} style={styles.section}>
        <AppText role="heading" variant="button">
          {heading}
        </AppText>
        {lines.length > 0 && (
          <AppText variant="bodyLarge" color="textSecondary" selectable>
            {lines.join('\n')}
          </AppText>
        )}
      </View>
    );
  });
}

/** A row for each legal text of an order, which opens it in a sheet. */
export function OrderDocumentRows({ source }: { source: DocumentsSource }) {
  const { t } = useTranslation();
  const [openName, setOpenName] = useState<DocumentName | null>(null);

  return (
    <>
      <RowGroup>
        {DOCUMENT_NAMES.map((name) => (
          <ListRow
            key={name}
            icon="document-text"
            title={t(`orders.documents.${name}`)}
            onPress={() => setOpenName(name)}
          />
        ))}
      </RowGroup>
      {openName && (
        <Sheet isOpen title={t(`orders.documents.${openName}`)} onClose={() => setOpenName(null)}>
          <DocumentText source={source} name={openName} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingBottom: spacing.xs },
});
