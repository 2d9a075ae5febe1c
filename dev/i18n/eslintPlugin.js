// Two words, or one capitalized word. Identifiers, paths and codes match neither.
const SENTENCE_PATTERN = /[\p{L}_][,.:]? \p{Ll}{2}|^\p{Lu}\p{Ll}+([ .…!?:]|$)/u;
const WORD_PATTERN = /\p{L}{2}/u;
// The product's name, byte units and hex colours.
const UNTRANSLATED_WORDS = /\b(Cobblehop|kB|MB)\b|^#[\dA-F]+$/g;

const TEXT_NAME_PATTERN =
  /^(text|title|subtitle|label|hint|body|detail|placeholder|instruction|aria-label|accessibilityHint)$|(Text|Title|Label)$/;
// These hold route names, GeoJSON types and codes, which may be capitalized words.
const CODE_NAME_PATTERN =
  /^(name|screen|type|context)$|(Route|RouteName|Screen)$|_(ROUTE|SCREEN|CODE)S?$/;
const CODE_CALLEE_PATTERN = /^console\.|navigat|Actions\.|Route$/;

const isTranslation = (node) => node.type === 'CallExpression' && node.callee.name === 't';

/** The node that receives the value of `node`, looking through conditions and JSX braces. */
function findConsumer(node) {
  const { parent } = node;
  const isTransparent = /^(JSXExpressionContainer|(Conditional|Logical|Array)Expression)$/.test(
    parent.type,
  );
  return isTransparent ? findConsumer(parent) : parent;
}

const getConsumerName = ({ name, key, id, left }) => (name ?? key ?? id ?? left)?.name ?? '';

const noBareText = {
  meta: {
    messages: { bare: 'Interface text must be the first argument of t() from i18n/index.js.' },
  },
  create(context) {
    const { sourceCode } = context;

    const isForDevelopers = (node) =>
      sourceCode
        .getAncestors(node)
        .some(
          ({ type, callee }) =>
            type === 'NewExpression' && /Error$|^Refusal$|^RegExp$/.test(callee.name),
        );

    function isInterfaceText(node, text) {
      const consumer = findConsumer(node);
      const name = getConsumerName(consumer);
      if (
        consumer.key === node ||
        /^(Import|Export|Switch)/.test(consumer.type) ||
        /^[!=]=/.test(consumer.operator)
      )
        return false;
      if (/^JSX(Element|Fragment)$/.test(consumer.type) || TEXT_NAME_PATTERN.test(name))
        return WORD_PATTERN.test(text);
      if (!SENTENCE_PATTERN.test(text) || text.trimStart().startsWith('<')) return false;
      if (consumer.callee && CODE_CALLEE_PATTERN.test(sourceCode.getText(consumer.callee)))
        return false;
      return !isTranslation(consumer) && !CODE_NAME_PATTERN.test(name) && !isForDevelopers(node);
    }

    function checkText(node, text) {
      if (isInterfaceText(node, text.replace(UNTRANSLATED_WORDS, '')))
        context.report({ node, messageId: 'bare' });
    }

    return {
      JSXText: (node) => checkText(node, node.value),
      'Literal[value=type(string)]': (node) => checkText(node, node.value),
      TemplateLiteral: (node) =>
        checkText(node, node.quasis.map(({ value }) => value.raw).join('_')),
    };
  },
};

const staticMessages = {
  meta: {
    messages: {
      dynamic: '`message` and `context` must be string literals, so that they can be extracted.',
      moduleLevel: 't() at module level keeps the language of the launch. Call it in a function.',
    },
  },
  create: (context) => ({
    'CallExpression[callee.name="t"]'(node) {
      const [message, values] = node.arguments;
      const contextNode = values?.properties?.find(({ key }) => key?.name === 'context')?.value;
      if ([message, contextNode ?? message].some((part) => part?.type !== 'Literal'))
        context.report({ node, messageId: 'dynamic' });
      if (context.sourceCode.getScope(node).variableScope.type === 'module')
        context.report({ node, messageId: 'moduleLevel' });
    },
  }),
};

export const i18nPlugin = {
  rules: { 'no-bare-text': noBareText, 'static-messages': staticMessages },
};
