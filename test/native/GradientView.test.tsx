import {render, screen} from '@testing-library/react-native';
import {processColor} from 'react-native';
import GradientView from '../../src/services/native/GradientView';

test('draws its colors from top left to bottom right', () => {
  render(<GradientView startColor="#FFFFFF" endColor="#B1F0F7" />);
  expect(screen.root.props).toMatchObject({
    colors: ['#FFFFFF', '#B1F0F7'].map(processColor),
    startPoint: {x: 0, y: 0},
    endPoint: {x: 1, y: 1},
  });
});
