import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking } from 'react-native';
import { createOnShouldStartLoadWithRequest } from 'react-native-webview/lib/WebViewShared';
import type { WebViewHandle } from '../../webView';
import { WebView } from '../WebView';

const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView: function MockWebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View testID="web-view" {...props} />;
    },
  };
});

function renderWebView() {
  const props = { ref: createRef<WebViewHandle>(), onMessage: jest.fn(), onProcessGone: jest.fn() };
  render(<WebView html="<p>Map</p>" {...props} />);
  return { ...props, nativeView: screen.getByTestId('web-view') };
}

/** Runs the library's own decision on a navigation to `url`. */
function isNavigationAllowed(url: string) {
  const { originWhitelist, onShouldStartLoadWithRequest } = screen.getByTestId('web-view').props;
  const loadRequest = jest.fn();
  const handleRequest = createOnShouldStartLoadWithRequest(
    loadRequest,
    originWhitelist,
    onShouldStartLoadWithRequest,
  );
  handleRequest({ nativeEvent: { url } });
  return loadRequest.mock.calls[0][0];
}

test('loads its own page', () => {
  const { nativeView } = renderWebView();

  expect(isNavigationAllowed(nativeView.props.source.baseUrl)).toBe(true);
});

test.each(['https://other.test/', 'tel:5550100'])(
  'neither loads %s nor hands it to another app',
  url => {
    renderWebView();

    expect(isNavigationAllowed(url)).toBe(false);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  },
);

test('posts a message to the page', () => {
  const { ref } = renderWebView();

  ref.current.postMessage('{}');

  expect(mockPostMessage).toHaveBeenCalledWith('{}');
});

test('passes on a message from the page', () => {
  const { nativeView, onMessage } = renderWebView();

  fireEvent(nativeView, 'message', { nativeEvent: { data: '{}' } });

  expect(onMessage).toHaveBeenCalledWith('{}');
});

test.each(['renderProcessGone', 'contentProcessDidTerminate'])('reports %s', eventName => {
  const { nativeView, onProcessGone } = renderWebView();

  fireEvent(nativeView, eventName);

  expect(onProcessGone).toHaveBeenCalled();
});
