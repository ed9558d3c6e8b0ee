import XmlBuilder from 'fast-xml-builder';

/** An element, in the form that the builder takes when it keeps their order. */
export type XmlNode = Record<string, unknown>;

type Content = string | number | (XmlNode | false | undefined)[];

/** No escape can put these in an XML file. */
const FORBIDDEN_CHARACTERS = /[\0-\x08\v\f\x0e-\x1f\uFFFE\uFFFF]/g;

const builder = new XmlBuilder({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  suppressEmptyNode: true,
});

/** A child that is false or undefined is left out. */
export function element(
  name: string,
  content: Content = [],
  attributes?: Record<string, string | number>,
): XmlNode {
  const children = Array.isArray(content) ? content.filter(Boolean) : [{ '#text': content }];
  return { [name]: children, ':@': attributes };
}

export function xmlText(root: XmlNode): string {
  return builder.build([root]).replace(FORBIDDEN_CHARACTERS, '');
}
