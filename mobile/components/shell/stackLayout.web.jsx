// The navigator's own view discards the layout of a screen that it covers, which slows both opening a record and Back.
// The classes are in index.html.
export const stackLayout = ({ state, descriptors }) =>
  state.routes.map(({ key }, index) => (
    <div key={key} className={index === state.index ? 'box layer' : 'box layer covered'}>
      {descriptors[key].render()}
    </div>
  ));
