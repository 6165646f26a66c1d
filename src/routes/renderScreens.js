/** Returns a `Navigator.Screen` for each entry of `screens`, by route name. */
const renderScreens = (Navigator, screens) =>
  Object.entries(screens).map(([name, component]) => (
    <Navigator.Screen key={name} name={name} component={component} />
  ));

export default renderScreens;
