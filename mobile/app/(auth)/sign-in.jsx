import { useState } from 'react';
import ServerStep from '../../components/accounts/ServerStep';
import SignInStep from '../../components/accounts/SignInStep';
import { useSession } from '../../stores/sessionStore';

// A phone is first asked where its server is. A browser already knows.
const SignIn = () => {
  const { serverAddress } = useSession();
  const [isChangingServer, setChangingServer] = useState(false);

  if (!serverAddress || isChangingServer) return <ServerStep onDone={() => setChangingServer(false)} />;
  return <SignInStep onChangeServer={() => setChangingServer(true)} />;
};

export default SignIn;
