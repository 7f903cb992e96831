import { memo } from 'react';
import { useStableCallback } from '../../hooks/useStableCallback';

/** Like `memo`, but a new function for the prop named `handler` renders nothing again. The newest one is called. */
export const memoBesides = (handler, Component) => {
  const Memo = memo(Component);
  const WithStableHandler = (props) => {
    const stable = useStableCallback(props[handler]);
    return <Memo {...props} {...(props[handler] && { [handler]: stable })} />;
  };
  return WithStableHandler;
};
