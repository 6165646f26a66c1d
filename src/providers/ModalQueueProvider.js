import {useMemo, useState} from 'react';
import ModalQueueContext from '~context/ModalQueueContext';

/** Holds one entry for each open sheet. Only the first is presented. */
const ModalQueueProvider = ({children}) => {
  const [queue, setQueue] = useState([]);
  const value = useMemo(() => ({queue, setQueue}), [queue]);
  return <ModalQueueContext value={value}>{children}</ModalQueueContext>;
};

export default ModalQueueProvider;
