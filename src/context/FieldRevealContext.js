import {createContext} from 'react';

/** Lets a field ask the enclosing FieldScrollView, if any, to scroll to it. */
const FieldRevealContext = createContext(null);

export default FieldRevealContext;
