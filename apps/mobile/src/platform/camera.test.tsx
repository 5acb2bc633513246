import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';
import { askForCamera, Viewfinder } from './camera';

jest.mock('./files', () => ({ shrinkPhoto: async (uri) => ({ uri: `small ${uri}` }) }));
jest.mock('expo-camera', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class CameraView extends Component {
    takePictureAsync = async () => ({ uri: 'photo.jpg' });
    render() {
      return <View testID="camera" {...this.props} />;
    }
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() } };
});

test('a refusal and a missing camera are both a no', async () => {
  Camera.requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: true })
    .mockResolvedValueOnce({ granted: false })
    .mockRejectedValueOnce(new Error('No camera'));
  expect([await askForCamera(), await askForCamera(), await askForCamera()]).toEqual([
    true,
    false,
    false,
  ]);
});

test('the back camera says when it is ready, and gives a resized photo', async () => {
  const shutter = createRef();
  const onReady = jest.fn();
  render(<Viewfinder ref={shutter} onReady={onReady} onFail={jest.fn()} />);
  expect(screen.getByTestId('camera')).toHaveProp('facing', 'back');
  fireEvent(screen.getByTestId('camera'), 'cameraReady');
  expect(onReady).toHaveBeenCalled();
  expect(await shutter.current.takePhoto()).toEqual({ uri: 'small photo.jpg' });
});
