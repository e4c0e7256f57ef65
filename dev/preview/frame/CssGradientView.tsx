import type {ReactElement} from 'react';
import type {GradientViewProps} from '../../../src/services/services';

const CssGradientView = ({
  startColor,
  endColor,
}: GradientViewProps): ReactElement => (
  <div
    className="gradient"
    style={{
      background: `linear-gradient(to bottom right, ${startColor}, ${endColor})`,
    }}
  />
);

export default CssGradientView;
