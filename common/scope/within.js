import { OperationNodeTransformer, RawNode, SelectQueryNode, sql } from 'kysely';
import { viewsOf, wholeNameOf } from './views.js';

const handles = new WeakMap();
const viewNodes = new WeakSet();
const wholeTableNodes = new WeakSet();

/** Kysely hands a plugin each subquery too, but only the outermost statement may have the views. */
class InnerParts extends OperationNodeTransformer {
  transformSelectQuery(node) {
    const expressions = node.with?.expressions.filter((expression) => !viewNodes.has(expression)) ?? [];
    return super.transformSelectQuery({
      ...node,
      with: expressions.length > 0 ? { ...node.with, expressions } : undefined,
    });
  }

  transformRaw(node) {
    return wholeTableNodes.has(node)
      ? RawNode.createWithSql(wholeNameOf(node.sqlFragments[0]))
      : super.transformRaw(node);
  }
}

const limitingTo = (scope) => {
  const views = viewsOf(scope).toOperationNode();
  viewNodes.add(views);
  return {
    transformQuery({ node }) {
      if (!SelectQueryNode.is(node) && !RawNode.is(node)) return node;
      const query = new InnerParts().transformNode(node);
      if (RawNode.is(query)) return RawNode.create(['with ', ' ', ''], [views, query]);
      return { ...query, with: { kind: 'WithNode', expressions: [views, ...(query.with?.expressions ?? [])] } };
    },
    transformResult: ({ result }) => result,
  };
};

const plugins = new WeakMap();

/** All of the register, for what must hold across places, such as a national ID being free. Never show what it finds. */
export const everywhere = (db) => handles.get(db)?.whole ?? db;

export const scopeOf = (db) => handles.get(db)?.scope ?? null;

/** The database as `scope` sees it: each select through the handle that this gives, raw or built, finds nothing else. */
export const within = (db, scope) => {
  const whole = everywhere(db);
  if (!scope) return whole;
  if (!plugins.has(scope)) plugins.set(scope, limitingTo(scope));
  const limited = whole.withPlugin(plugins.get(scope));
  handles.set(limited, { whole, scope });
  return limited;
};

/** Leaves out the students who are seen only because this user registered them. */
export const forFigures = (db) => within(db, scopeOf(db) && { ...scopeOf(db), userId: null, isCopy: false });

/** Names all of a table in a statement that is otherwise limited. */
export const inAnyPlace = (table) => {
  const name = sql.raw(table);
  wholeTableNodes.add(name.toOperationNode());
  return name;
};
