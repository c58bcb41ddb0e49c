//! The curator's command line.

use std::env;
use std::io::{self, Write};
use std::path::PathBuf;
use std::process::ExitCode;

use anyhow::Context;
use clap::Parser;
use irongall_pack::{
    ContentPack, CuratorClient, CuratorNewsItem, PackVersion, Tier, load_directory,
};

/// Validates, builds and publishes the Irongall library.
#[derive(Parser)]
#[command(
    version,
    after_help = "Commands that call the server read SERVER_URL and CURATOR_TOKEN from the environment."
)]
enum Command {
    /// Report every problem in a content directory.
    Validate { directory: PathBuf },
    /// Print the pack as JSON.
    Build {
        directory: PathBuf,
        /// Print only what this tier receives.
        #[arg(long)]
        tier: Option<Tier>,
    },
    /// Upload a content directory as the next version.
    Publish { directory: PathBuf },
    /// List the published versions, newest first.
    ListVersions,
    /// Publish a copy of an earlier version as the next version.
    Restore { version: u32 },
    /// List the latest news items with their ids.
    ListNews,
    /// Remove an item from the news.
    HideNews { id: u64 },
    /// Return a hidden item to the news.
    UnhideNews { id: u64 },
}

fn main() -> ExitCode {
    let result = run_command(Command::parse()).and_then(|output| print_output(&output));
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

/// Returns the text for standard output.
fn run_command(command: Command) -> anyhow::Result<String> {
    Ok(match command {
        Command::Validate { directory } => format_item_counts(&load_directory(&directory)?.content),
        Command::Build { directory, tier } => {
            let pack = load_directory(&directory)?;
            match tier {
                Some(tier) => serde_json::to_string(&pack.content.filter_for_tier(tier))?,
                None => serde_json::to_string(&pack)?,
            }
        }
        Command::Publish { directory } => {
            let response = create_client()?.publish_pack(&load_directory(&directory)?)?;
            if response.created {
                format!("Published version {}.", response.version)
            } else {
                format!(
                    "Nothing changed. Version {} is still current.",
                    response.version
                )
            }
        }
        Command::ListVersions => {
            let versions = create_client()?.list_versions()?;
            format_rows(&versions, format_version, "Nothing has been published.")
        }
        Command::Restore { version } => {
            let response = create_client()?.restore_version(version)?;
            format!(
                "Restored version {version} as version {}.",
                response.version
            )
        }
        Command::ListNews => {
            let items = create_client()?.list_news()?;
            format_rows(&items, format_news_item, "There is no news.")
        }
        Command::HideNews { id } => {
            create_client()?.set_news_hidden(id, true)?;
            format!("News item {id} is hidden.")
        }
        Command::UnhideNews { id } => {
            create_client()?.set_news_hidden(id, false)?;
            format!("News item {id} is visible.")
        }
    })
}

fn create_client() -> anyhow::Result<CuratorClient> {
    let server_url = env::var("SERVER_URL").context("cannot read SERVER_URL")?;
    let token = env::var("CURATOR_TOKEN").context("cannot read CURATOR_TOKEN")?;
    CuratorClient::new(&server_url, &token)
}

/// A reader that stops early, such as `head`, is not an error.
fn print_output(output: &str) -> anyhow::Result<()> {
    match writeln!(io::stdout(), "{output}") {
        Err(error) if error.kind() != io::ErrorKind::BrokenPipe => Err(error.into()),
        _ => Ok(()),
    }
}

fn format_item_counts(pack: &ContentPack) -> String {
    let item_counts = [
        ("prompts", pack.prompts.len()),
        ("compass", pack.compass.len()),
        ("lines", pack.lines.len()),
        ("books", pack.books.len()),
        ("essays", pack.essays.len()),
        ("folklore", pack.folklore.len()),
        ("locations", pack.locations.len()),
        ("recommendations", pack.recommendations.len()),
        ("events", pack.events.len()),
        ("book club", pack.book_club.len()),
    ];
    let rows = item_counts.map(|(collection, item_count)| format!("{item_count:>6}  {collection}"));
    format!("The pack is valid.\n{}", rows.join("\n"))
}

fn format_rows<T>(rows: &[T], format_row: fn(&T) -> String, empty_message: &str) -> String {
    if rows.is_empty() {
        return empty_message.to_owned();
    }
    rows.iter().map(format_row).collect::<Vec<_>>().join("\n")
}

fn format_version(version: &PackVersion) -> String {
    let row = format!(
        "{:>6}  {}",
        version.version,
        version.published_at.format("%F %R UTC")
    );
    match version.restored_from {
        Some(original) => format!("{row}  restored from version {original}"),
        None => row,
    }
}

fn format_news_item(CuratorNewsItem { item, hidden }: &CuratorNewsItem) -> String {
    let state = if *hidden { "hidden" } else { "visible" };
    let date = item.published_at.date_naive();
    format!(
        "{:>6}  {state:<7}  {date}  {}: {}",
        item.id, item.source, item.headline
    )
}
