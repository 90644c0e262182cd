import { Component } from 'react';
import { View } from 'react-native';
import type { WebViewMessageEvent, WebViewProps } from 'react-native-webview';
import { PAGE_READY } from '../src/device/webScene.types';
import { openPages } from '../src/testing/webPages';

/** A page that loads at once. Tests play its part through `webPage`. */
export class WebView extends Component<WebViewProps> {
  testID = this.props.testID;
  received: unknown[] = [];

  componentDidMount() {
    openPages.add(this);
    void Promise.resolve().then(() => this.post(PAGE_READY));
  }

  componentWillUnmount() {
    openPages.delete(this);
  }

  post(data: string) {
    this.props.onMessage?.({ nativeEvent: { data } } as WebViewMessageEvent);
  }

  postMessage(data: string) {
    this.received.push(JSON.parse(data));
  }

  render() {
    return <View {...this.props} />;
  }
}

export default WebView;
