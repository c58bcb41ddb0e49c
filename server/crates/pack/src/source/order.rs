use std::num::NonZeroU64;

use crate::problem::Problem;
use crate::record::Record;
use crate::validation::find_duplicates;

const ORDER_FIELD: &str = "order";

/// Sorts `records` by their `order` field and removes it: a pack's lists are already in order.
pub fn sort_by_order_field(records: &mut [Record], problems: &mut Vec<Problem>) {
    problems.extend(find_duplicates(records, ORDER_FIELD));
    records.sort_by_key(|record| get_order(record).unwrap_or(NonZeroU64::MAX));
    for record in records {
        if get_order(record).is_none() {
            problems.push(Problem::with_field(
                &record.origin,
                ORDER_FIELD,
                "expected an integer of at least 1",
            ));
        }
        record.fields.remove(ORDER_FIELD);
    }
}

fn get_order(record: &Record) -> Option<NonZeroU64> {
    NonZeroU64::new(record.fields.get(ORDER_FIELD)?.as_u64()?)
}
