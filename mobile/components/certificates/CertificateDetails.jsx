import { localName } from '../../../common/rules/reference.js';
import { Fact, Notice, Row, Text, useLanguage } from '../ui';
import CertificateActions from './CertificateActions';
import StandingBadge, { STANDING_LOOKS } from './StandingBadge';

// One certificate as it was issued, in brief once another has taken its place.
const CertificateDetails = ({ certificate, isSuperseded }) => {
  const { t, format, language } = useLanguage();
  const { code, status, facts, revokedAt } = certificate;
  return (
    <>
      <Row spread>
        <Text variant="strong" selectable>
          {code}
        </Text>
        <StandingBadge standing={status} />
      </Row>
      <Fact label={t('field.name')} value={facts.fullName} />
      {revokedAt && <Fact label={t('certificates.revokedOn')} value={format.date(revokedAt)} />}
      {!isSuperseded && (
        <>
          <Fact label={t('field.course')} value={facts.title} />
          <Fact label={t('field.kind')} value={t(`courseKind.${facts.kind}`)} />
          <Fact label={t('field.specialty')} value={localName(facts.specialty, language)} />
          <Fact label={t('field.place')} value={localName(facts.place, language)} />
          <Fact label={t('field.dates')} value={format.dateRange(facts.startDate, facts.endDate)} />
          <Fact label={t('certificates.issuedOn')} value={format.date(facts.issuedOn)} />
          {status !== 'valid' && <Notice {...STANDING_LOOKS[status]} message={t(`certificates.explained.${status}`)} />}
          <CertificateActions certificate={certificate} />
        </>
      )}
    </>
  );
};

export default CertificateDetails;
