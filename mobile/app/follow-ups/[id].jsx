import { useLocalSearchParams } from 'expo-router';
import VisitRound from '../../components/followUps/VisitRound';

// The visits due in one village.
const VisitRoundScreen = () => {
  const { id } = useLocalSearchParams();
  return <VisitRound key={id} villageId={id} />;
};

export default VisitRoundScreen;
