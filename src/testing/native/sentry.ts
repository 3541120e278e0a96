import { Component } from 'react';

export function init() {}
export function setUser() {}
export function captureException() {}

/** Catches nothing, so that a screen that throws fails its test. */
export class ErrorBoundary extends Component {
  render() {
    return this.props.children;
  }
}
