import { router } from 'expo-router';
import RequirePermission from '../accounts/RequirePermission';
import { Button, Screen, useLanguage, useLeaveGuard } from '../ui';
import ImportButton from './ImportButton';
import ImportPreview from './ImportPreview';
import ImportProgress from './ImportProgress';
import ImportResult from './ImportResult';
import ImportStart from './ImportStart';
import { useImport } from './useImport';

const stepOf = ({ result, preview, isChecking, isImporting }) => {
  if (result) return ImportResult;
  if (isImporting || (isChecking && !preview)) return ImportProgress;
  return preview ? ImportPreview : ImportStart;
};

// Choose a file, check its preview, import it, see the result.
const ImportScreen = ({ kind, permission, listRoute }) => {
  const { t } = useLanguage();
  const flow = useImport(kind);
  const Step = stepOf(flow);
  useLeaveGuard(Step === ImportPreview && (flow.options.matches.length > 0 || Boolean(flow.options.columns)));

  const footer =
    (Step === ImportPreview && <ImportButton flow={flow} />) ||
    (Step === ImportResult && <Button label={t(`imports.${kind}.open`)} onPress={() => router.dismissTo(listRoute)} />);

  return (
    <RequirePermission permission={permission}>
      <Screen title={t(`imports.${kind}.title`)} back={listRoute} width="detail" footer={footer}>
        <Step flow={flow} />
      </Screen>
    </RequirePermission>
  );
};

export default ImportScreen;
