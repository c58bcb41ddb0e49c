//! Checks responses against the OpenAPI document.

use std::sync::LazyLock;

use actix_web::dev::ResourceDef;
use irongall_server::http::render_openapi;
use reqwest::Method;
use serde_json::{Value, json};

static DOCUMENT: LazyLock<Value> =
    LazyLock::new(|| serde_json::from_str(&render_openapi().unwrap()).unwrap());

pub struct Operation {
    pub method: Method,
    /// The path, with any parameters in braces.
    pub pattern: &'static str,
    pub definition: &'static Value,
}

pub fn list_operations() -> impl Iterator<Item = Operation> {
    DOCUMENT["paths"]
        .as_object()
        .unwrap()
        .iter()
        .flat_map(|(pattern, operations)| {
            operations
                .as_object()
                .unwrap()
                .iter()
                .map(|(method, definition)| Operation {
                    method: method.to_uppercase().parse().unwrap(),
                    pattern,
                    definition,
                })
        })
}

/// Asserts that the operation documents `status`, and that `body` matches the documented schema.
/// A request that matches no operation must get an `ErrorResponse`.
pub fn assert_matches_openapi(method: &Method, path: &str, status: u16, body: &Value) {
    let operation = list_operations().find(|operation| {
        operation.method == method && ResourceDef::new(operation.pattern).is_match(path)
    });
    let schema = match operation {
        Some(operation) => {
            let response = &operation.definition["responses"][status.to_string()];
            assert!(
                response.is_object(),
                "{method} {path} does not document {status}: {body}"
            );
            let schema = response.pointer("/content/application~1json/schema");
            schema.cloned().unwrap_or(json!({ "type": "null" }))
        }
        None => json!({ "$ref": "#/components/schemas/ErrorResponse" }),
    };

    let root_schema = json!({ "allOf": [schema], "components": DOCUMENT["components"] });
    if let Err(error) = jsonschema::draft202012::validate(&root_schema, body) {
        panic!("the {status} response to {method} {path} does not match its schema: {error}");
    }
}
