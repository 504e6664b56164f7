import { useEffect, useRef } from 'react';

/** Lets a test read the current props of the most recently mounted instance of a component. */
export function createMountedPropsTracker(componentName) {
  const propsRefs = [];

  function useTrackedProps(props) {
    const propsRef = useRef(props);
    useEffect(() => {
      propsRef.current = props;
    });
    useEffect(() => {
      propsRefs.push(propsRef);
      return () => {
        propsRefs.splice(propsRefs.indexOf(propsRef), 1);
      };
    }, []);
  }

  function getProps() {
    if (propsRefs.length === 0) throw new Error(`No ${componentName} is mounted`);
    return propsRefs.at(-1).current;
  }

  return { useTrackedProps, getProps };
}
