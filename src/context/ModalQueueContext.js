import {createContext} from 'react';

const ModalQueueContext = createContext(null);

export default ModalQueueContext;
