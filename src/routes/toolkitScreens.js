import CableSizingScreen from '~screens/toolkit/CableSizingScreen';
import CableTablesScreen from '~screens/toolkit/CableTablesScreen';
import ConduitFillScreen from '~screens/toolkit/ConduitFillScreen';
import ConduitTablesScreen from '~screens/toolkit/ConduitTablesScreen';
import FormulaeScreen from '~screens/toolkit/FormulaeScreen';
import ToolkitScreen from '~screens/toolkit/ToolkitScreen';
import VoltageDropScreen from '~screens/toolkit/VoltageDropScreen';

export const toolkitScreens = {
  Toolkit: ToolkitScreen,
  VoltageDrop: VoltageDropScreen,
  CableSizing: CableSizingScreen,
  ConduitFill: ConduitFillScreen,
  Formulae: FormulaeScreen,
  CableTables: CableTablesScreen,
  ConduitTables: ConduitTablesScreen,
};
