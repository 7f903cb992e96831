import { useState } from 'react';
import { View } from 'react-native';
import PreviewSheet from '../documents/PreviewSheet';
import { documentUrl } from '../documents/useDocumentUpload';
import { Button, useLanguage } from '../ui';

// Opens either of two documents that are meant for one slot: the held `write`'s, or the one on the server.
const BothDocuments = ({ write }) => {
  const { t } = useLanguage();
  const [side, setSide] = useState(null);
  const documents = { mine: write.input, theirs: write.refusal.current };

  return (
    <View>
      {Object.keys(documents).map((name) => (
        <Button
          key={name}
          variant="text"
          icon="eye-outline"
          label={t(`files.view.${name}`)}
          onPress={() => setSide(name)}
        />
      ))}
      {side && (
        <PreviewSheet
          title={t(`review.${side}`)}
          url={documentUrl(documents.theirs)}
          stored={documents[side]}
          onClose={() => setSide(null)}
        />
      )}
    </View>
  );
};

export default BothDocuments;
