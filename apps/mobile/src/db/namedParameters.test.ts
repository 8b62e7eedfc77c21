import { bindNamedParameters } from './namedParameters';

describe('bindNamedParameters', () => {
  it('binds each occurrence of a name', () => {
    expect(bindNamedParameters('SELECT :id, :ids, :id', { ids: ['a'], id: true })).toEqual({
      sql: 'SELECT ?, ?, ?',
      values: [1, '["a"]', 1],
    });
  });

  it('ignores a colon in a string literal', () => {
    expect(bindNamedParameters("SELECT 'it''s:id', :id", { id: null })).toEqual({
      sql: "SELECT 'it''s:id', ?",
      values: [null],
    });
  });

  it('names a parameter that has no value', () => {
    expect(() => bindNamedParameters('SELECT :id', {})).toThrow(':id has no value');
  });
});
