declare module '@material-design-icons/svg/*' {
  import type { ComponentType } from 'react';

  const Drawing: ComponentType<{ width: number; height: number; fill: string }>;
  export default Drawing;
}
