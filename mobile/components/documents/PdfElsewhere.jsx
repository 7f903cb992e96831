import { StyleSheet, View } from 'react-native';
import { EmptyState, useLanguage } from '../ui';

// Stands where a PDF would be shown, on a device that cannot draw one inside the app.
const PdfElsewhere = () => {
  const { t } = useLanguage();
  return (
    <View style={styles.stage}>
      <EmptyState
        icon="document-text-outline"
        title={t('documents.pdfFile')}
        message={t('documents.pdfOpensElsewhere')}
      />
    </View>
  );
};

const styles = StyleSheet.create({ stage: { flex: 1, justifyContent: 'center' } });

export default PdfElsewhere;
