import { Image, StyleSheet, View } from 'react-native';
import { LOGO_TYPES, MAX_LOGO_BYTES } from '../../../common/rules/certificates.js';
import { colors, PALETTES, radius, space } from '../../config/theme';
import { useRead } from '../../hooks/useRead';
import { useUpload } from '../../hooks/useUpload';
import { pickFile } from '../../services/files/pickFile';
import { send } from '../../stores/register';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { Button, Card, Loaded, notify, Row, Text, useAction, useLanguage } from '../ui';

const LOGO = '/settings/logo';

// The logo that every PDF carries. It is saved as soon as it is chosen.
const LogoCard = () => {
  const { t } = useLanguage();
  const query = useRead(LOGO);
  const [upload, progress] = useUpload();

  const [choose] = useAction(async () => {
    const file = await pickFile(LOGO_TYPES);
    if (!file) return;
    await upload(LOGO, file, { maxBytes: MAX_LOGO_BYTES });
    notify.success(t('shell.saved'));
  });
  const [remove, isRemoving] = useConfirmedAction({
    question: { title: t('certificateSettings.removeLogo'), confirmLabel: t('actions.remove'), danger: true },
    act: () => send('delete', LOGO),
    done: t('shell.saved'),
  });

  const content = ({ dataUrl }) => (
    <>
      {dataUrl && (
        <View style={styles.paper}>
          <Image
            source={{ uri: dataUrl }}
            resizeMode="contain"
            aria-label={t('certificateSettings.logo')}
            style={styles.logo}
          />
        </View>
      )}
      <Text variant="note" tone="quiet">
        {t('certificateSettings.logoHint')}
      </Text>
      <Row>
        <Button
          variant="outline"
          icon="image-outline"
          label={t(dataUrl ? 'actions.replace' : 'certificateSettings.addLogo')}
          loading={progress !== null}
          onPress={choose}
        />
        {dataUrl && <Button variant="text" label={t('actions.remove')} loading={isRemoving} onPress={remove} />}
      </Row>
    </>
  );

  return (
    <Card title={t('certificateSettings.logo')}>
      <Loaded query={query}>{content}</Loaded>
    </Card>
  );
};

const styles = StyleSheet.create({
  // White in dark mode too, as the page that it is printed on.
  paper: {
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: PALETTES.light.card,
  },
  logo: { width: '100%', height: 80 },
});

export default LogoCard;
